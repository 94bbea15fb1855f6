import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { RefObject } from 'react';

import type { RootNavigation } from '@/navigation/types';
import type { PhotoViewHandle } from '@/services/camera';
import { useServices } from '@/services/servicesContext';

import { isChapterLabel } from './lastPage/chapterLabel';
import { type LastPage, parseLastPage } from './parseLastPage';

export type CaptureStatus = 'framing' | 'recognizing' | 'no-text' | 'failed';

interface PageCapture {
  status: CaptureStatus;
  capturePage: () => void;
  resetCapture: () => void;
}

function openLookup(navigation: RootNavigation, page: LastPage): void {
  const context = {
    pageText: { lastLines: page.draftClosingLine, closingSentence: page.closingSentence },
  };
  const { searchPhrases } = page;
  const runningHeader =
    page.runningHeader && !isChapterLabel(page.runningHeader) ? page.runningHeader : null;

  if (runningHeader === null && searchPhrases.length === 0) {
    navigation.navigate('TypeTitle', { context });
    return;
  }
  navigation.navigate('ConfirmBook', {
    query: { type: 'page', source: 'photo', runningHeader, searchPhrases },
    context,
  });
}

export function usePageCapture(cameraRef: RefObject<PhotoViewHandle | null>): PageCapture {
  const navigation = useNavigation<RootNavigation>();
  const { mediaStore, textRecognizer } = useServices();

  // A mutation runs to its end after the screen closes, so the photo is deleted in that case too.
  const captureMutation = useMutation({
    mutationFn: async (): Promise<LastPage> => {
      if (!cameraRef.current) throw new Error('cameraRef is not attached to a PhotoView');
      const photoUri = await cameraRef.current.takePhoto();
      try {
        return parseLastPage(await textRecognizer.recognizeText(photoUri));
      } finally {
        await mediaStore.remove(photoUri);
      }
    },
  });

  function capturePage(): void {
    captureMutation.mutate(undefined, {
      onSuccess: (page) => {
        if (page.draftClosingLine !== '' && navigation.isFocused()) openLookup(navigation, page);
      },
    });
  }

  function getStatus(): CaptureStatus {
    if (captureMutation.isPending) return 'recognizing';
    if (captureMutation.isError) return 'failed';
    return captureMutation.data?.draftClosingLine === '' ? 'no-text' : 'framing';
  }

  return { status: getStatus(), capturePage, resetCapture: captureMutation.reset };
}
