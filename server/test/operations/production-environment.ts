/** The required variables. A test replaces each address that it connects to. */
export const PRODUCTION_ENVIRONMENT = {
  DATABASE_URL: 'postgres://database.tenora.example/tenora',
  PUBLIC_URL: 'https://api.tenora.example',
  AUTH_CODE_SECRET: 'a-secret-of-at-least-32-characters',
  SMTP_URL: 'smtp://smtp.tenora.example',
  MAIL_FROM: 'hello@tenora.example',
};
