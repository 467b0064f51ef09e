export { DoorEditorScreen as default } from '../../../../../features/door-editor/door-editor-screen';
