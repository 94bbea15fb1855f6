import type { ReactElement } from 'react';

import { CameraInstructions } from '@/features/capture/CameraInstructions';
import { CameraScreen } from '@/features/capture/CameraScreen';
import { useBarcodeScanner } from '@/features/capture/useBarcodeScanner';
import { Viewfinder } from '@/features/capture/Viewfinder';
import { TypeTitleButton } from '@/features/lookup/TypeTitleButton';
import type { RootScreenProps } from '@/navigation/types';
import { useServices } from '@/services/servicesContext';

const SCANNING_INSTRUCTIONS = {
  title: 'Point at the barcode',
  message:
    'It is usually on the back cover. Only its number goes to Open Library to find the book.',
};

const OTHER_CODE_INSTRUCTIONS = {
  title: 'Not a book barcode',
  message:
    'Look for one that starts with 978 or 979, perhaps inside the front cover, or type the title.',
  isError: true,
};

export function ScanBarcodeScreen({ navigation }: RootScreenProps<'ScanBarcode'>): ReactElement {
  const { BarcodeView } = useServices().camera;
  const { handleCodes, hasOtherCode } = useBarcodeScanner((isbn) =>
    navigation.navigate('ConfirmBook', {
      query: { type: 'isbn', source: 'barcode', isbn },
      context: {},
    }),
  );

  return (
    <CameraScreen
      title="Barcode"
      purpose="It reads the barcode on the back cover to find your book. No picture is taken or kept."
      renderCamera={(props) => <BarcodeView {...props} onCodesScanned={handleCodes} />}
      viewfinder={<Viewfinder shape="barcode" />}
    >
      <CameraInstructions {...(hasOtherCode ? OTHER_CODE_INSTRUCTIONS : SCANNING_INSTRUCTIONS)} />
      <TypeTitleButton />
    </CameraScreen>
  );
}
