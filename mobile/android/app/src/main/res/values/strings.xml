<resources>
    <string name="app_name">Gym Training</string>
</resources>
