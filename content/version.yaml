# Increase this before publishing: the app takes only a bundle with a higher version.
version: 1
