export { readPastedLines } from './pasted-lines'
