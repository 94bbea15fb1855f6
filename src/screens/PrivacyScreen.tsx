import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Feather from 'lucide-react-native/icons/feather';
import Library from 'lucide-react-native/icons/library';
import ScanText from 'lucide-react-native/icons/scan-text';
import User from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { InfoRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <ScreenTitle
        title="Privacy"
        subtitle="No person or algorithm reads your endings. There is no feed, no advertising and no tracking."
      />
      <RowGroup title="Stays on this phone">
        <InfoRow
          icon={Feather}
          label="Your lines and feelings"
          description="They leave only in a backup or a PDF that you share yourself."
        />
        <InfoRow
          icon={Camera}
          label="Photos of last pages"
          description="They are read on the phone and deleted at once."
        />
        <InfoRow
          icon={CloudOff}
          label="No cloud copy"
          description="Your shelf is left out of iCloud and Google backups, so keep a backup file."
        />
      </RowGroup>
      <RowGroup title="What others receive">
        <InfoRow
          icon={Library}
          label="Open Library"
          description="Your IP address, the title or ISBN you look up, and which covers you load. After a photo, its heading and a few words from above the ending, which the Internet Archive also sees."
        />
        <InfoRow
          icon={ScanText}
          label="Google's ML Kit"
          description="It reads pages, and barcodes on Android, on the phone. Google gets device details, identifiers and timings, but no picture or text."
        />
        <InfoRow
          icon={User}
          label="Sign-in, only for Premium"
          description="Our server, on Google's Firebase, keeps your email address and your subscription."
        />
      </RowGroup>
    </Screen>
  );
}
