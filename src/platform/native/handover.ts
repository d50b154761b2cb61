import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';
import type { Handover } from '../platform';
import { writeLooseFile } from './loose-files';

async function open(url: string): Promise<void> {
  await Linking.openURL(url);
}

export const handover: Handover = {
  call: phoneNumber => open(`tel:${phoneNumber}`),

  directions(destination) {
    const mapsApp = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=';
    return open(mapsApp + encodeURIComponent(destination));
  },

  // The receiving app reads the file after the sheet has closed, so it is left for the sweep.
  async shareFile({ name, mime, bytes }) {
    const path = await writeLooseFile(name, bytes);
    await Share.open({
      url: `file://${path}`,
      type: mime,
      failOnCancel: false,
    });
  },
};
