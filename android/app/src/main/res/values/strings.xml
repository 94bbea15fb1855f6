<resources>
  <string name="app_name">Lastleaf</string>
</resources>
