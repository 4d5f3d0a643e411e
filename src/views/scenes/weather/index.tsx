export const WeatherScene = () => null;
