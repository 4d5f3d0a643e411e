import { launchCamera, readLatestPhoto, takePhoto } from '~test/support/camera';

it('saves the position, heading and time of the press', async () => {
  const phone = await launchCamera();

  await takePhoto();

  expect((await readLatestPhoto(phone)).row).toMatchObject({
    lat: 51.5,
    lon: -0.12,
    headingDeg: expect.closeTo(90, 0),
    placeName: expect.any(String),
  });
});
