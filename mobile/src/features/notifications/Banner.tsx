/** A phone shows notifications itself. */
export const Banner = () => null;
