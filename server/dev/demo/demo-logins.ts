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
  manager: {
    target: 'dana@tenora.example',
    name: 'Dana Okafor',
    description: 'Northside member with the agenda, clients, notes and charges',
  },
  cashier: {
    target: 'theo@tenora.example',
    name: 'Theo Marsh',
    description: 'Northside member who can only charge',
  },
} as const;

export const USED_INVITE_CODE = 'ABCD2345';
