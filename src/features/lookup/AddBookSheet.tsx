import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { ActionRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/sheet/Sheet';
import type { SheetController } from '@/components/sheet/useSheet';
import type { RootNavigation } from '@/navigation/types';

export function AddBookSheet({ controller }: { controller: SheetController }): ReactElement {
  const navigation = useNavigation<Pick<RootNavigation, 'navigate'>>();
  return (
    <Sheet controller={controller} title="Which book ended?">
      <RowGroup>
        <ActionRow
          leading={<IconTile icon={Camera} size="small" />}
          label="Photograph last page"
          description="The last lines are typed for you"
          onPress={() => controller.close(() => navigation.navigate('PhotographPage'))}
        />
        <ActionRow
          leading={<IconTile icon={ScanBarcode} size="small" />}
          label="Scan barcode"
          description="On the back cover"
          onPress={() => controller.close(() => navigation.navigate('ScanBarcode'))}
        />
        <ActionRow
          leading={<IconTile icon={Type} size="small" />}
          label="Type title"
          description="For e-books and audiobooks too"
          onPress={() => controller.close(() => navigation.navigate('TypeTitle', { context: {} }))}
        />
      </RowGroup>
    </Sheet>
  );
}
