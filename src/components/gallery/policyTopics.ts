import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Globe from 'lucide-react-native/icons/globe';
import Heart from 'lucide-react-native/icons/heart';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Server from 'lucide-react-native/icons/server';
import Trash from 'lucide-react-native/icons/trash';

/** `key` names a title and a text in the `gallery` string table. */
export const POLICY_STATEMENTS = {
  rules: [
    {key: 'rules.ownWork', icon: Camera},
    {key: 'rules.respect', icon: Heart},
    {key: 'rules.spam', icon: MegaphoneOff},
    {key: 'rules.enforcement', icon: Flag},
  ],
  privacy: [
    {key: 'privacy.public', icon: Globe},
    {key: 'privacy.server', icon: Server},
    {key: 'privacy.retention', icon: Clock},
    {key: 'privacy.deletion', icon: Trash},
  ],
} as const;

export type PolicyTopic = keyof typeof POLICY_STATEMENTS;
