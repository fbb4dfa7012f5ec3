<resources>
  <string name="app_name">Throwprint</string>
</resources>
