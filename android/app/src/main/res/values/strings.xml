<resources>
    <string name="app_name">Gavelbook</string>
</resources>
