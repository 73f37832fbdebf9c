const plugin = require('tailwindcss/plugin');
const { darkColors, lightColors, radii } = require('./src/theme/tokens.ts');

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const toVariableName = (name) => `--color-${toKebabCase(name)}`;
const mapEntries = (object, mapEntry) => Object.fromEntries(Object.entries(object).map(mapEntry));
const toVariables = (colors) =>
  mapEntries(colors, ([name, color]) => [toVariableName(name), color]);

module.exports = {
  content: ['app', 'src'].map((directory) => `${__dirname}/${directory}/**/*.{ts,tsx}`),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(lightColors, ([name]) => [toKebabCase(name), `var(${toVariableName(name)})`]),
    },
    extend: { borderRadius: mapEntries(radii, ([name, radius]) => [name, `${radius}px`]) },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': toVariables(lightColors),
        '@media (prefers-color-scheme: dark)': { ':root': toVariables(darkColors) },
      }),
    ),
  ],
};
