export { SecretQuestionScreen as default } from '../../../features/secret-question/secret-question-screen';
