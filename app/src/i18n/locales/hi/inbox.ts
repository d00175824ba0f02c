import type * as en from '../en';

export const inbox: typeof en.inbox = {
  unread: 'नया',
  payslip: 'सैलरी स्लिप',
  selfieRequest: {
    title: 'सेल्फ़ी भेजें',
    sender: '{{name}} ने माँगी है',
    deadline: '{{time}} बजे तक',
  },
  listen: 'सुनें',
  stopListening: 'रोकें',
  empty: {
    title: 'अभी कुछ नहीं आया',
    message: 'मालिक के मैसेज और आपकी सैलरी स्लिप यहाँ आएँगी।',
  },
};
