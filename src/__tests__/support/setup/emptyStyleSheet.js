// Stands in for global.css, whose compiled rules setUpNativeRendering.js injects.
