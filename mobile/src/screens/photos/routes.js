import { PhotoViewerScreen } from "./PhotoViewerScreen";

export default [{ name: "PhotoViewer", path: "items/:itemId/photos/:photoId", getComponent: () => PhotoViewerScreen }];
