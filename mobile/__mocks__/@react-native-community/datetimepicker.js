// On Android the real one asks for its native module as soon as it is imported.
export default "DateTimePicker";
