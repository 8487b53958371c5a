// Jest compiles no CSS, so class names stay plain props.
export default {};
