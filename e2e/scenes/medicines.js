const medicines = {
  name: 'medicines',
  options: { scenario: 'demo' },
  scenes: {
    list: (app) => app.openSetting('settings.medicines'),
    async 'dose-change'(app) {
      await app.click('button', 'Colchicin');
      await app.fill('medicines.amount', '2');
    },
    async 'new-invalid'(app) {
      await app.discardChanges();
      await app.press('medicines.add');
      await app.press('common.save');
    },
    async dose(app) {
      await app.press('common.back');
      await app.press('medicines.otherDose');
    },
  },
};

module.exports = [medicines];
