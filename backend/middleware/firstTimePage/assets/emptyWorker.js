// The first-time page registers this, to learn whether the browser would store the app. It does nothing.
