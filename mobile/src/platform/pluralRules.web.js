// Browsers have Intl.PluralRules, so the web app is spared the polyfill.
