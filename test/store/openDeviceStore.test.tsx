import {createMMKV} from 'react-native-mmkv';
import {openDeviceStore} from '@store/openDeviceStore';

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

test("the store opens MMKV's default file with recovery instead of discarding", () => {
  openDeviceStore();
  expect(createMMKV).toHaveBeenCalledWith({id: 'mmkv.default', recoveryStrategy: 'recover-on-error'});
});
