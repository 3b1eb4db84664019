// The app notes each failure that it carries on after, and the tests cause thousands on purpose.
console.info = () => {};
