/** Fictional values for the sample records. Phone numbers are in the reserved 555-01xx range. */
import type {TimeRange} from '../../src/api';
import {LOTUS_HOUSE, OAK_AND_EMBER} from '../api/builders';

export const SPAS = [
  LOTUS_HOUSE,
  OAK_AND_EMBER,
  {
    ...LOTUS_HOUSE,
    id: 'spa-stillwater',
    name: 'Stillwater Baths',
    address: '902 Lakeshore Drive',
    frontDeskPhoneNumber: '+15105550112',
  },
  {
    ...LOTUS_HOUSE,
    id: 'spa-twin-oaks',
    name: 'Twin Oaks Retreat',
    city: 'San Rafael',
    address: '5 Ridge Road',
    frontDeskPhoneNumber: '+15105550113',
  },
];

export const PROFILE = {
  bio: 'I trained in Kerala and have worked in day spas and sports clinics. I like slow, precise work and always start by listening.',
  experienceYears: 8,
  specialties: ['Deep tissue', 'Aromatherapy', 'Hot stone'],
};

export const SERVICES = [
  {serviceName: 'Swedish massage', durationMin: 60, priceAmount: '50.00'},
  {serviceName: 'Aromatherapy', durationMin: 90, priceAmount: '80.00'},
  {serviceName: 'Deep tissue massage', durationMin: 60, priceAmount: '70.00'},
  {serviceName: 'Hot stone ritual', durationMin: 90, priceAmount: '100.00'},
  {serviceName: 'Reflexology', durationMin: 45, priceAmount: '45.00'},
];

export const CLIENT_NAMES = [
  'Maya Reyes',
  'Tom Becker',
  'Elena Kovac',
  'Sam Okafor',
  'Priya Raman',
  'Jonas Lindqvist',
  'Ana de la Cruz',
  'Wei Zhang',
  'Noor Haddad',
  'Grace Whitfield',
  'Luca Moretti',
];

export const ROOMS = ['Room 1', 'Room 2', 'Room 3', 'Garden suite'];

export const NOTES = [
  '',
  'Training for a marathon, so focus on calves and hamstrings.',
  'Light pressure on the left shoulder. Prefers unscented oil.',
  '',
  '',
  'First visit.',
  '',
];

export const REVIEWS = [
  {
    rating: 5,
    comment:
      'Asha found the knot in my shoulder within a minute. Best sleep in weeks.',
  },
  {rating: 5, comment: 'Calm, attentive, and exactly the right pressure.'},
  {rating: 4, comment: 'A lovely treatment. The room was a little cold.'},
  {rating: 5, comment: ''},
  {
    rating: 5,
    comment: 'She explained each step and showed me two stretches for home.',
  },
  {rating: 3, comment: 'Good massage, but we started ten minutes late.'},
  {rating: 5, comment: 'My third visit, and I have already booked the fourth.'},
  {rating: 4, comment: 'Firm without ever hurting.'},
  {rating: 5, comment: 'I fell asleep halfway through, which says it all.'},
  {rating: 5, comment: ''},
  {rating: 5, comment: 'Remembered my almond allergy without being reminded.'},
  {rating: 5, comment: 'Legs felt new two days after my race.'},
];

const FULL_DAY = [{start: '09:00', end: '18:00'}];
const SPLIT_DAY = [
  {start: '09:00', end: '13:00'},
  {start: '14:00', end: '19:00'},
];

/** Index 0 is Monday. */
export const RANGES_BY_WEEKDAY: TimeRange[][] = [
  SPLIT_DAY,
  FULL_DAY,
  [],
  SPLIT_DAY,
  FULL_DAY,
  FULL_DAY,
  [],
];
