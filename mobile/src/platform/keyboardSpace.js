/** On a phone, KeyboardAvoidingView does this. */
export function stayAboveKeyboard() {}
