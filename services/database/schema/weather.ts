export const WEATHER_SCHEMA = ``;
