/** @type {import('prettier').Config} */
export default { semi: false, singleQuote: true, trailingComma: 'all' }
