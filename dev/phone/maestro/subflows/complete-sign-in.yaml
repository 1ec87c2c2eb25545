# Fills the open sign-in form with EMAIL and the code in the dev server's newest mail.
appId: app.cityvane
---
- assertVisible: Send code
- inputText: ${EMAIL}
- tapOn: Send code
- assertVisible: Confirm code
- evalScript: ${output.mail = json(http.get('http://localhost:4000/dev/status').body).data.mails.pop()}
- inputText: ${output.mail.subject.slice(0, 6)}
