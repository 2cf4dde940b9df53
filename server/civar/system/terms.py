# Raise this when the app's terms of use change.
TERMS_VERSION = "1"
