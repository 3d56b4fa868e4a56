export const cards = {
  templates: { holo: 'Holo', photocard: 'Photocard', ticket: 'Ticket', profile: 'Profile' },
  cardLabel: '{{template}} card: {{description}}',
  quotation: '“{{quote}}”',
  ticketHeading: 'Live on stage',
  ticketAdmission: 'ADMIT ONE',
  profileHeading: 'Character profile',
};
