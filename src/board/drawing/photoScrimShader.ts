/** Limits the tonal range of a photo behind text. The limit holds for every pixel of any photo. */
export const PHOTO_SCRIM_SHADER = `
uniform shader photo;
// 1.0 for the styles with dark text, otherwise 0.0.
uniform float isLightStyle;

// Dark styles: no output channel exceeds DARK_CEILING (sRGB).
const float DARK_CEILING = 0.28;
// Light styles: no output channel is below LIGHT_FLOOR (sRGB).
const float LIGHT_FLOOR = 0.77;
// Smaller values compress highlights more and retain more shadow detail.
const float COMPRESSION_KNEE = 0.7;

// Scales color so that a peak channel of 1.0 maps to limit; the hue is unchanged.
float3 compressRange(float3 color, float limit) {
  float peak = max(color.r, max(color.g, color.b));
  return color * limit * (1.0 + COMPRESSION_KNEE) / (peak + COMPRESSION_KNEE);
}

half4 main(float2 position) {
  float3 color = photo.eval(position).rgb;
  float3 darkened = compressRange(color, DARK_CEILING);
  float3 lightened = 1.0 - compressRange(1.0 - color, 1.0 - LIGHT_FLOOR);
  return half4(mix(darkened, lightened, isLightStyle), 1.0);
}
`;
