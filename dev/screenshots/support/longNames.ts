import {buildMembership} from '../../api/builders';
import type {ApiRecords} from '../../api/records';

const SPAS = [
  {
    name: 'The Grand Lakeside Thermal Baths & Wellness Retreat',
    currency: 'USD',
  },
  {name: 'Gesundheitszentrum Oberammergau-Unterammergau', currency: 'EUR'},
  {name: 'Taman Sari Royal Heritage Ayurvedic Sanctuary', currency: 'IDR'},
];
const PRICES = ['1250.50', '980.00', '12500000.00'];

/** Gives every record a long name, and spreads the bookings over three spas and currencies. */
export const applyLongNames = (records: ApiRecords): void => {
  const serviceName =
    'Signature four-hand Abhyanga with warm herbal compresses';
  const spas = SPAS.map((spa, index) => ({
    ...records.spas[index]!,
    ...spa,
    city: 'San Cristóbal de las Casas',
    address: '12480 Avenida de los Insurgentes Sur, Torre Esmeralda, floor 14',
  }));
  records.spas.splice(0, spas.length, ...spas);
  records.memberships = spas.map(spa => buildMembership({spa}));
  records.therapist!.displayName =
    'María Guadalupe Fernández de Córdoba-Villanueva';
  records.bookings = records.bookings.map((booking, index) => ({
    ...booking,
    spaId: spas[index % spas.length]!.id,
    currency: spas[index % spas.length]!.currency,
    priceAmount: PRICES[index % spas.length]!,
    clientDisplayName: 'Alexandria Wolfeschlegelsteinhausen-Montgomery',
    serviceName,
    room: 'Himalayan salt couples suite, east wing',
  }));
  records.reviews = records.reviews.map(review => ({...review, serviceName}));

  // The sample has two served clients today, and the third currency needs one more.
  records.bookings.unshift({
    ...records.bookings[0]!,
    id: 'booking-third-currency',
    spaId: spas[2]!.id,
    currency: spas[2]!.currency,
    priceAmount: PRICES[2]!,
  });
};
