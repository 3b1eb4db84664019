/** A fault that whoever runs the server can put right. Its message says how, and is shown with no stack. */
export class OperatorError extends Error {}
