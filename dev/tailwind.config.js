// NativeWind runs the Tailwind CLI without its `configPath`, so this project needs its own file.
module.exports = require('../tailwind.config');
