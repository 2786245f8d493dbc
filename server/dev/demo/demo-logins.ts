export const DEMO_LOGINS = {
  customer: {
    target: 'sam@tenora.example',
    name: 'Sam Ortiz',
    description: 'Customer with cards, bookings and a Treat',
  },
  owner: {
    target: 'marco@tenora.example',
    name: 'Marco Bellini',
    description: 'Owner of Northside Barbers',
  },
} as const;
