import { StackActions, useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { ActionRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/sheet/Sheet';
import type { SheetController } from '@/components/sheet/useSheet';
import type { RootParamList } from '@/navigation/types';

export function AddBookSheet({ controller }: { controller: SheetController }): ReactElement {
  const navigation = useNavigation();

  // navigate would reuse an open route of the same name and replace its recognized text.
  function pushScreen<Name extends keyof RootParamList>(
    name: Name,
    params?: RootParamList[Name],
  ): void {
    controller.close(() => navigation.dispatch(StackActions.push(name, params)));
  }

  return (
    <Sheet controller={controller} title="Which book ended?">
      <RowGroup>
        <ActionRow
          leading={<IconTile icon={Camera} size="small" />}
          label="Photograph last page"
          description="The last lines are typed for you"
          onPress={() => pushScreen('PhotographPage')}
        />
        <ActionRow
          leading={<IconTile icon={ScanBarcode} size="small" />}
          label="Scan barcode"
          description="On the back cover"
          onPress={() => pushScreen('ScanBarcode')}
        />
        <ActionRow
          leading={<IconTile icon={Type} size="small" />}
          label="Type title"
          description="For e-books and audiobooks too"
          onPress={() => pushScreen('TypeTitle', { context: {} })}
        />
      </RowGroup>
    </Sheet>
  );
}
