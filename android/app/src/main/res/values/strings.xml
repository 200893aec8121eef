<resources>
  <string name="app_name">Larch</string>
  <string name="shortcut_capture">New note</string>
  <string name="shortcut_search">Search</string>
  <string name="shortcut_agenda">Agenda</string>
</resources>
