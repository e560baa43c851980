import { groupDevicesByRoom } from '../../src/utils/groupDevicesByRoom';
import {
  buildGasValve,
  buildHeating,
  buildLight,
} from '../support/deviceBuilders';

it('groups non-adjacent devices in the order in which their rooms first occur', () => {
  const devices = [buildLight(), buildGasValve(), buildHeating()];

  expect(groupDevicesByRoom(devices, 'en')).toMatchObject([
    { name: 'Living room', devices: [{ id: 'light' }, { id: 'heating' }] },
    { name: 'Kitchen', devices: [{ id: 'gasValve' }] },
  ]);
});
