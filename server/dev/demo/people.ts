import { getCyclicItem } from './seeded-random.js';

// The two lengths are coprime, so no full name repeats before their product.
const FIRST_NAMES =
  `Ava Ben Ivy Omar Noah Max Leo Eli Zoe Jamal Mateo Priya Caleb Nina Hugo Isaac Tariq
  Owen Maya Felix Diego Arjun Jonah Chloe Malik Rafael Simon Kenji Nico Amir Tess Victor Wes Yusuf
  André Gabe Iris Miles Rohan Dmitri Cole`.split(/\s+/);
const LAST_NAMES =
  `Brooks Cole Chen Reyes Kim Hale Park Ward Novak Carter Silva Shah Foster Petrov Moreau
  Levin Aziz Gallagher Singh Wagner Núñez Mehta Stein Dubois Johnson Costa O'Neill Mori Russo Haddad
  Lindgren Osei Turner Demir Kowalski Rivera Bennett`.split(/\s+/);

export function getPersonName(personIndex: number): string {
  return `${getCyclicItem(FIRST_NAMES, personIndex)} ${getCyclicItem(LAST_NAMES, personIndex)}`;
}

export function toEmailAddress(name: string): string {
  const localPart = name
    .normalize('NFD')
    .toLowerCase()
    .replace(' ', '.')
    .replaceAll(/[^a-z.]/g, '');
  return `${localPart}@tenora.example`;
}
