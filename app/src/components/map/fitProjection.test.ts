import { fitProjection } from './fitProjection';

const SIZE = { width: 300, height: 200 };

it('centres a single point', () => {
  const point = { lat: 22.75, lng: 75.89 };

  expect(fitProjection([point], SIZE, 50).projectPoint(point)).toEqual({ x: 150, y: 100 });
});

it('puts north up, and halves a degree of longitude at latitude 60', () => {
  const northEast = { lat: 60.5, lng: 11 };
  const { projectPoint } = fitProjection([{ lat: 59.5, lng: 10 }, northEast], SIZE, 50);

  expect(projectPoint(northEast)).toEqual({ x: expect.closeTo(175), y: expect.closeTo(50) });
});
