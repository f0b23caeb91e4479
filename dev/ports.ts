export const SERVER_PORT = 3000;
export const WEB_PORT = 5173;
export const METRO_PORT = 8081;
export const SMTP_PORT = 2525;
export const QUIP_PORT = 3001;
