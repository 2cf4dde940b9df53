# Increment this once an app with the new terms of use is released. The app has its own copy.
TERMS_VERSION = "1"
