// As react-native-web sets the app's own text.
const FONT = "-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

export const escapeXml = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** Centres the names inside it, and gives them the map's font and a halo. */
export const textGroup = (names: string) =>
  `<g font-family="${FONT}" text-anchor="middle" fill="#706e66" stroke="#faf8f2" stroke-opacity=".85" stroke-width="3" stroke-linejoin="round" paint-order="stroke">${names}</g>`;
