/** Image sources by yarn or needle look. `npm run swatches` renders the files. */
export const LOOK_SWATCHES = {
  wool: require('./wool.jpg'),
  cotton: require('./cotton.jpg'),
  mohair: require('./mohair.jpg'),
  chunky: require('./chunky.jpg'),
  wood: require('./wood.jpg'),
  metal: require('./metal.jpg'),
  bamboo: require('./bamboo.jpg'),
};
