/** Nobody is asked for receipts in the night. It repeats, so that a server started at noon catches up. */
export const IN_SENDING_HOURS = '*/15 9-19 * * *'
