import { launchRuntime, recordTrip } from '../support/testPhone';

const DRIVE_OF_100_M = { speedMs: 10, durationS: 10 };

let app;

beforeEach(async () => {
  app = await launchRuntime();
  await app.odometer.setReading(5000);
  await app.simulateDrive({ speedMs: 10, durationS: 1 });
});

it('does not advance without a trip', async () => {
  await app.simulateDrive(DRIVE_OF_100_M);

  expect(app.odometer.getReadingM()).toBe(5000);
});

it('advances during a trip', async () => {
  await app.recorder.startTrip();
  await app.simulateDrive(DRIVE_OF_100_M);

  expect(app.odometer.getReadingM()).toBeCloseTo(5100, 0);
});

it('counts only the distance after a reset in mid-trip', async () => {
  await app.recorder.startTrip();
  await app.simulateDrive(DRIVE_OF_100_M);

  await app.odometer.setReading(0);
  await app.simulateDrive(DRIVE_OF_100_M);

  expect(app.odometer.getReadingM()).toBeCloseTo(100, 0);
});

it('keeps the distance of a deleted trip', async () => {
  const trip = await recordTrip(app, DRIVE_OF_100_M);

  await app.trips.deleteById(trip.id);

  expect((await launchRuntime(app.phone)).odometer.getReadingM()).toBeCloseTo(5100, 0);
});

it('keeps its reading when a new one cannot be stored', async () => {
  app.phone.device.setState({ areWritesFailing: true });

  await expect(app.odometer.setReading(0)).rejects.toThrow();

  expect(app.odometer.getReadingM()).toBe(5000);
});

it('counts on from the last Stop after the database is lost', async () => {
  await recordTrip(app, DRIVE_OF_100_M);
  await app.database.write((sql) =>
    sql.execAsync('UPDATE distance_counter SET recorded_distance_m = 0'),
  );

  const nextLaunch = await launchRuntime(app.phone);
  await recordTrip(nextLaunch, DRIVE_OF_100_M);

  expect(nextLaunch.odometer.getReadingM()).toBeCloseTo(5200, 0);
});
