import {OrbitController} from '@renderer/OrbitController';

const VIEW = {x: 0, y: 0, z: 0, radius: 200, yaw: 0, pitch: 0.5};
const BOUNDS = {min: [-200, -100, -3], max: [200, 100, 3]};

function createController(bounds) {
  const controller = new OrbitController(() => {}, bounds);
  controller.computeCamera(VIEW, 0);
  return controller;
}

test.each([1, -1])('the pitch, including the default view, stops at %d × 80°', sign => {
  const controller = createController();
  controller.rotateView(0, sign * 10);
  expect(((VIEW.pitch + controller.getOrbit().pitch) * 180) / Math.PI).toBeCloseTo(sign * 80);
});

test.each([
  [100, 0.5],
  [0.01, 3],
])('zooming by %d stops at %d× the default distance', (scale, expected) => {
  const controller = createController();
  controller.zoomView(scale);
  expect(controller.getOrbit().distance).toBe(expected);
});

test('zooming on fabric keeps the point between the fingers in place', () => {
  const controller = createController(BOUNDS);
  controller.zoomView(4, 0.5, 0);
  const {view, orbit} = controller.computeCamera(VIEW, 0);
  expect(view.x + 0.5 * VIEW.radius * orbit.distance).toBeCloseTo(0.5 * VIEW.radius);
});

test('panning stops at the edge of the fabric', () => {
  const controller = createController(BOUNDS);
  controller.panView(50, -50);
  expect(controller.computeCamera(VIEW, 0).view).toMatchObject({x: -200, y: 100});
});

test('a tube seen from the side pans along z', () => {
  const controller = createController({min: [-90, -90, -90], max: [90, 90, 90]});
  controller.rotateView(Math.PI / 2, 0);
  controller.panView(0.1, 0);
  expect(controller.computeCamera(VIEW, 0).view.z).toBeCloseTo(0.1 * VIEW.radius);
});

test('a reset turns the short way round', () => {
  const controller = createController();
  controller.rotateView(4 * Math.PI + 0.4, 0);
  controller.resetView(true);
  expect(Math.abs(controller.computeCamera(VIEW, 100).orbit.yaw)).toBeLessThan(0.4);
});

describe('when the default view swings overhead', () => {
  const OVERHEAD_VIEW = {...VIEW, yaw: -0.3, pitch: 1.3};

  function getAngles(controller, elapsedMs = 1000) {
    const {view, orbit} = controller.computeCamera(OVERHEAD_VIEW, elapsedMs);
    return [view.yaw + orbit.yaw, view.pitch + orbit.pitch].map(angle => Number(angle.toFixed(2)));
  }

  test('an angle that the user set stays', () => {
    const controller = createController();
    controller.rotateView(0.4, 0.1);
    expect(getAngles(controller)).toEqual([0.4, 0.6]);
  });

  test('a preset stays', () => {
    const controller = createController();
    controller.showPreset('front', true);
    expect(getAngles(controller)).toEqual([0, 0.5]);
  });

  test('a zoomed camera follows', () => {
    const controller = createController();
    controller.zoomView(2);
    expect(getAngles(controller)).toEqual([-0.3, 1.3]);
  });

  test('a reset camera follows', () => {
    const controller = createController();
    controller.rotateView(0.4, 0.1);
    controller.resetView(true);
    expect(getAngles(controller)).toEqual([-0.3, 1.3]);
  });

  test('a reset starts from the angle on screen', () => {
    const controller = createController();
    controller.rotateView(0.4, 0.1);
    controller.resetView(true);
    expect(getAngles(controller, 0)).toEqual([0.4, 0.6]);
  });
});
