export const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
