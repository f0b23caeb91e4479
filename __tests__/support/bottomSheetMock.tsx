import { Portal, PortalProvider } from '@gorhom/portal';
import libraryMock from '@gorhom/bottom-sheet/mock';

/** Renders outside its screen, as the real one does. */
class BottomSheetModal extends libraryMock.BottomSheetModal {
  render() {
    return <Portal>{super.render()}</Portal>;
  }
}

module.exports = {
  __esModule: true,
  ...libraryMock,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
