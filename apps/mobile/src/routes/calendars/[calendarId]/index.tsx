export { EditorScreen as default } from '../../../features/calendar-editor/editor-screen';
