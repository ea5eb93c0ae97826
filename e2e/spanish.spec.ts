import {buildStartPattern, moveBookingWhileClosed} from './support/activity';
import {getButton, joinAnotherSpa} from './support/app';
import {
  listFridaySlots,
  saveWeekdayHours,
  takeFridayOff,
} from './support/availability';
import {expect, test} from './support/fixtures';
import {
  exportPeriod,
  LAST_MONTH,
  openLastMonth,
  putServedBooking,
} from './support/workSummary';

test.use({locale: 'es-ES'});

let euroSpa;

test.beforeEach(async ({page, therapist: _therapist}) => {
  euroSpa = await joinAnotherSpa(page, {currency: 'EUR'});
});

test('a day off empties the slots of both spas', async ({page, spa}) => {
  await saveWeekdayHours(page);
  expect(await listFridaySlots(spa)).not.toEqual([]);
  expect(await listFridaySlots(euroSpa)).not.toEqual([]);

  await takeFridayOff(page);

  await expect(getButton(page, /^Vie,.*1 día libre/)).toBeVisible();
  expect(await listFridaySlots(spa)).toEqual([]);
  expect(await listFridaySlots(euroSpa)).toEqual([]);
});

test('a booking that moved while the app was closed shows both times', async ({
  page,
  locale,
  therapist,
}) => {
  const {originalBooking, movedBooking} = await moveBookingWhileClosed(
    page,
    euroSpa,
    therapist,
  );

  await getButton(page, /^Actividad, \d novedades sin leer/).click();

  await expect(
    getButton(page, /^Cambio de hora/).getByText(/^(Ahora|Antes): /),
  ).toHaveText([
    buildStartPattern('Ahora:', movedBooking, locale),
    buildStartPattern('Antes:', originalBooking, locale),
  ]);
});

test('the export has Spanish headers, semicolons and decimal commas', async ({
  page,
  spa,
  therapist,
}) => {
  const dollarBooking = await putServedBooking(spa, therapist, {
    startAt: `${LAST_MONTH}-10T12:00:00Z`,
  });
  const euroBooking = await putServedBooking(euroSpa, therapist, {
    startAt: `${LAST_MONTH}-15T12:00:00Z`,
    serviceName: 'Baño de vapor',
    priceAmount: '62.50',
  });
  await openLastMonth(page);

  const lines = await exportPeriod(page);

  expect(lines).toEqual([
    '\uFEFF"Fecha";"Hora";"Spa";"Servicio";"Minutos";"Precio de la reserva";"Moneda"',
    expect.stringMatching(
      `^"${dollarBooking.serviceDate}";"\\d\\d:00";"${spa.name}";"Swedish massage";"60";"50,00";"USD"$`,
    ),
    expect.stringMatching(
      `^"${euroBooking.serviceDate}";"\\d\\d:00";"${euroSpa.name}";"Baño de vapor";"60";"62,50";"EUR"$`,
    ),
    '',
  ]);
});
