import { buildHold, buildHoldInput } from '../../test/support/builders';
import { createLoadedStore } from '../../test/support/testEnvironment';

const OPTIONS = {
  holds: [buildHold({ id: 'lamp', imagePath: 'lamp.jpg' })],
  device: {
    photoUrisByPath: { 'lamp.jpg': 'file:///lamp.jpg', 'unused.jpg': 'file:///unused.jpg' },
  },
};

test('a load deletes unreferenced photos', async () => {
  const { services } = await createLoadedStore(OPTIONS);

  expect(await services.photoStorage.listPhotos()).toEqual(['lamp.jpg']);
});

test.each([
  ['deleteHold', ['lamp']],
  ['editHold', ['lamp', buildHoldInput({ imagePath: null })]],
])(
  '%s deletes the orphaned photo, but not one that awaits its commit',
  async (name, parameters) => {
    const { actions, services } = await createLoadedStore(OPTIONS);
    const uncommittedPath = await services.photoStorage.savePhoto('file:///new.jpg');

    await actions[name](...parameters);

    expect(await services.photoStorage.listPhotos()).toEqual([uncommittedPath]);
  },
);

test('a photo that cannot be deleted fails no action, and is deleted by the next load', async () => {
  const { actions, services, restart } = await createLoadedStore(OPTIONS);
  jest.spyOn(services.photoStorage, 'deletePhoto').mockRejectedValue(new Error('EBUSY'));

  expect(await actions.deleteHold('lamp')).toMatchObject({ ok: true });

  expect(await (await restart()).services.photoStorage.listPhotos()).toEqual([]);
});
